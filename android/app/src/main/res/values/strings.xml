<resources>
    <string name="app_name">Apronbook</string>
</resources>
