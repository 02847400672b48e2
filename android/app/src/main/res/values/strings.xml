<resources>
    <string name="app_name">Padak</string>
</resources>
