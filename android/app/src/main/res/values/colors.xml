<resources>
  <color name="sky">#3fb9f2</color>
  <color name="bar">#3fb9f2</color>
  <color name="accent">#0a72a8</color>
</resources>
