<resources>
  <color name="page">#0B0E11</color>
  <color name="control">#F0B90B</color>
</resources>
