<resources>
    <string name="app_name">Squarely</string>
</resources>
