<resources>
    <string name="app_name">Ortak</string>
</resources>
