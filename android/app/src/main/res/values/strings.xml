<resources>
    <string name="app_name">Orilla</string>
</resources>
