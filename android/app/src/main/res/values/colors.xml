<resources>
    <color name="page">#FCF9F3</color>
    <color name="accent">#80611A</color>
    <color name="icon_background">#0F0F0F</color>
</resources>
