<!-- The app_ colours repeat src/theme/colors.js. -->
<resources>
    <color name="app_background">#0B1120</color>
    <color name="app_primary">#FF8A4C</color>
    <color name="app_secondary">#5EDCCB</color>
</resources>
