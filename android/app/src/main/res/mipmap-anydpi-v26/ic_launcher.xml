<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background android:drawable="@color/sky"/>
  <foreground android:drawable="@drawable/plume"/>
  <monochrome android:drawable="@drawable/plume"/>
</adaptive-icon>
