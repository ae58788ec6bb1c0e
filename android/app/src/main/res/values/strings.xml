<resources>
    <string name="app_name">Arcmin</string>
</resources>
