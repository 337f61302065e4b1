<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="40dp"
    android:height="40dp"
    android:viewportWidth="40"
    android:viewportHeight="40">
    <path
        android:fillColor="#E56A00"
        android:pathData="M13 5h14a8 8 0 0 1 8 8v14a8 8 0 0 1 -8 8h-14a8 8 0 0 1 -8 -8v-14a8 8 0 0 1 8 -8z"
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
            android:pathData="M4.5 7V5.8L12 2l7.5 3.8V7zM6 8.3h12V21a1 1 0 0 1 -1 1h-1.7V11.6a0.8 0.8 0 0 0 -0.8 -0.8h-5a0.8 0.8 0 0 0 -0.8 0.8V22H7a1 1 0 0 1 -1 -1zM9.8 11.9h4.4V22H9.8zm3 4.1a0.8 0.8 0 1 0 0 1.6 0.8 0.8 0 0 0 0 -1.6z" />
    </group>
</vector>
