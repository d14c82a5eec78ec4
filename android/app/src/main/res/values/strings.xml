<resources>
    <string name="app_name">Slowleaf</string>
</resources>
