<!-- Lucide "baby", ISC licence -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M10 16c0.5 0.3 1.2 0.5 2 0.5s1.5 -0.2 2 -0.5 M15 12h0.01 M19.38 6.813A9 9 0 0 1 20.8 10.2a2 2 0 0 1 0 3.6 9 9 0 0 1 -17.6 0 2 2 0 0 1 0 -3.6A9 9 0 0 1 12 3c2 0 3.5 1.1 3.5 2.5s-0.9 2.5 -2 2.5c-0.8 0 -1.5 -0.4 -1.5 -1 M9 12h0.01"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
