<resources>
    <string name="app_name">Sobra</string>
</resources>
