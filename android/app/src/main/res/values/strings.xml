<resources>
    <string name="app_name">Lawn Care Crew</string>
</resources>
