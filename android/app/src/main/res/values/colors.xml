<resources>
  <color name="page">#FFFFFF</color>
  <color name="accent">#F0B90B</color>
  <color name="control">#1E2329</color>
  <color name="icon_background">#0B0E11</color>
  <color name="icon_shore">#FFFFFF</color>
</resources>
