<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="0.5"
        android:scaleY="0.5">
        <path
            android:pathData="M24,4 A20,20 0 1,1 4.4,20"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="5" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M14,24 A10,10 0 1,0 34,24 A10,10 0 1,0 14,24 Z" />
    </group>
</vector>
