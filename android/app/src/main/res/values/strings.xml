<resources>
    <string name="app_name">Loopin</string>
</resources>
