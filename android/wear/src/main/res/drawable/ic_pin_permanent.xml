<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="40dp"
    android:height="40dp"
    android:viewportWidth="40"
    android:viewportHeight="40">
    <path
        android:fillColor="#2479EA"
        android:pathData="M4 20a16 16 0 1 0 32 0a16 16 0 1 0 -32 0z"
        android:strokeColor="#FFFFFF"
        android:strokeWidth="2" />
    <group
        android:scaleX="0.9"
        android:scaleY="0.9"
        android:translateX="9.2"
        android:translateY="9.2">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M5 4.5A1.5 1.5 0 0 1 6.5 3h3A1.5 1.5 0 0 1 11 4.5v6H5zM5 12h14a1 1 0 0 1 1 1c0 2.4 -1.9 4.3 -4.6 4.9l0.9 2.1a0.7 0.7 0 0 1 -0.6 1H8.1a0.7 0.7 0 0 1 -0.7 -0.9l0.8 -2.7C6.3 16.5 5 14.5 5 12z" />
    </group>
</vector>
