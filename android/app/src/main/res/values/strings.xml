<resources>
  <string name="app_name">Rhythm Trainer</string>
</resources>