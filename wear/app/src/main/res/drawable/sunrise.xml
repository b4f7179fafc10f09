<vector xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:aapt="http://schemas.android.com/aapt"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path android:pathData="M3,14a9,9 0,0 1,18 0zM4.5,15h15v0.8h-15zM7,16.8h10v0.8h-10zM9.5,18.6h5v0.8h-5z">
    <aapt:attr name="android:fillColor">
      <gradient
        android:startColor="#FFDFA6"
        android:startY="5"
        android:endColor="#FF8A6B"
        android:endY="14"
        android:type="linear" />
    </aapt:attr>
  </path>
</vector>
