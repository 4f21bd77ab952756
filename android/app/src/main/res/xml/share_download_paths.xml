<?xml version="1.0" encoding="utf-8"?>
<!-- Overrides react-native-share's list: react-native-view-shot writes to either cache. -->
<paths>
  <cache-path name="cache" path="/" />
  <external-cache-path name="external_cache" path="/" />
</paths>
