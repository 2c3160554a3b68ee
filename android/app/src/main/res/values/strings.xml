<resources>
  <string name="app_name">Geyser Activity Tracker</string>
  <string name="launcher_name">Geysers</string>
</resources>
