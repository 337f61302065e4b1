<resources>
    <color name="background">#141418</color>
    <color name="primary">#67AEFF</color>
</resources>
