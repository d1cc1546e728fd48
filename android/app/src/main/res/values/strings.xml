<resources>
    <string name="app_name">Sametick</string>
</resources>
