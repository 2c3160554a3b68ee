<resources>
  <color name="bar">#0b3a52</color>
  <color name="accent">#5cc6f7</color>
</resources>
