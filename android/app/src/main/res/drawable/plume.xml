<!-- Made by scripts/drawIcons.js -->
<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
  <group android:translateX="0" android:translateY="0">
    <path android:fillColor="#ffffff" android:pathData="M52,71.4 C51.6,62 50.4,54 48.6,47.6 A3.6,3.6 0 0 1 47.2,41.2 A4.4,4.4 0 0 1 47.8,33.6 A6.4,6.4 0 1 1 60.2,33 A4.4,4.4 0 0 1 61,40.4 A3.8,3.8 0 0 1 59.6,46.8 C57.6,54 56.4,62 56,71.4 Z"/>
    <path android:fillColor="#ffffff" android:pathData="M49.8,70.6 C48.4,60.6 46,53 41.6,48.2 A3.1,3.1 0 0 0 37.2,52.6 C42.6,57 47,63 49.8,70.6 Z M58.2,70.6 C59.6,60.6 62,53 66.4,48.2 A3.1,3.1 0 0 1 70.8,52.6 C65.4,57 61,63 58.2,70.6 Z"/>
    <path android:fillColor="#ffffff" android:pathData="M38.4,40.6 A2,2 0 0 1 42.4,40.6 A2,2 0 0 1 38.4,40.6 Z M66,38.6 A2,2 0 0 1 70,38.6 A2,2 0 0 1 66,38.6 Z M32.6,59 A1.7,1.7 0 0 1 36,59 A1.7,1.7 0 0 1 32.6,59 Z M72,59 A1.7,1.7 0 0 1 75.4,59 A1.7,1.7 0 0 1 72,59 Z"/>
    <path android:fillColor="#06283a" android:pathData="M48.4,73 H59.6 C61.4,73 62,75.4 64,76 C66,76.6 69,77.2 71.2,78.2 A1.4,1.4 0 0 1 70.8,81 H37.2 A1.4,1.4 0 0 1 36.8,78.2 C39,77.2 42,76.6 44,76 C46,75.4 46.6,73 48.4,73 Z"/>
  </group>
</vector>
