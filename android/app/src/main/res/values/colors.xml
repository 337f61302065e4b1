<resources>
    <color name="background">#FFFFFF</color>
    <color name="primary">#0E64D3</color>
    <color name="icon_background">#0E64D3</color>
</resources>
