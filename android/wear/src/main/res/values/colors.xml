<resources>
    <color name="icon_background">#0E64D3</color>
</resources>
