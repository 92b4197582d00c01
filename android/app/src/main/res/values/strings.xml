<resources>
    <string name="app_name">DispensaryDelivery</string>
</resources>
