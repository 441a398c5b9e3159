<resources>
    <string name="app_name">Staffroom</string>
</resources>
