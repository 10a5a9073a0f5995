<resources>
    <color name="page">#0F0F0F</color>
    <color name="accent">#E6C675</color>
</resources>
