<!-- Lucide "map-pin-off", ISC licence -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M12.75 7.09a3 3 0 0 1 2.16 2.16 M17.072 17.072c-1.634 2.17 -3.527 3.912 -4.471 4.727a1 1 0 0 1 -1.202 0C9.539 20.193 4 14.993 4 10a8 8 0 0 1 1.432 -4.568 M2 2l20 20 M8.475 2.818A8 8 0 0 1 20 10c0 1.183 -0.31 2.377 -0.81 3.533 M9.13 9.13a3 3 0 0 0 3.74 3.74"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
