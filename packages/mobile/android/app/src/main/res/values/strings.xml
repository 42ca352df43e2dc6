<resources>
    <string name="app_name">Courlis</string>
</resources>
