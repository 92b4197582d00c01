<resources>
    <string name="app_name">Doorleaf</string>
</resources>
