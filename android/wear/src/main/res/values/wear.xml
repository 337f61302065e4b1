<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@array/android_wear_capabilities">
    <!-- The phone finds watches that have this app by this capability. -->
    <string-array name="android_wear_capabilities" translatable="false">
        <item>loopin_wear</item>
    </string-array>
</resources>
