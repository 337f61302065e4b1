<!-- Lucide "navigation-2", ISC licence -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M5.43 20.9a1 1 0 0 1 -1.36 -1.28l7 -17a1 1 0 0 1 1.85 0l7 17a1 1 0 0 1 -1.35 1.28l-5.28 -2.5a3 3 0 0 0 -2.58 0z"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
