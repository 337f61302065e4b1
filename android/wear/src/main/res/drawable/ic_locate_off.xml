<!-- Lucide "locate-off", ISC licence -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M12 19v3 M12 2v3 M18.89 13.24a7 7 0 0 0 -8.13 -8.13 M19 12h3 M2 12h3 M2 2l20 20 M7.05 7.05a7 7 0 0 0 9.9 9.9"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
