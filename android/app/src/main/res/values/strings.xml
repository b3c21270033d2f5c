<resources>
    <string name="app_name">Rallybook</string>
</resources>
