<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background>
    <color android:color="#282150" />
  </background>
  <foreground>
    <inset android:drawable="@drawable/sunrise" android:inset="22%" />
  </foreground>
</adaptive-icon>
