<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="124"
    android:viewportHeight="124">
    <group android:translateX="29" android:translateY="30">
        <path
            android:pathData="M50,14.5A25,25 0,1 0,50 49.5M19,26l13,11 26,-11"
            android:strokeColor="@color/primary"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3" />
        <path
            android:fillColor="@color/primary"
            android:pathData="M54,26a4,4 0,1 0,8 0a4,4 0,1 0,-8 0" />
    </group>
</vector>
