<!-- The app_ colours repeat src/theme/colors.js. -->
<resources>
    <color name="app_background">#F6F7FB</color>
    <color name="app_primary">#CF4408</color>
    <color name="app_secondary">#0F766E</color>
    <color name="ic_launcher_background">#FFFFFF</color>
</resources>
