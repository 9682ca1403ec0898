<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="@color/sos_gradient_start"
        android:pathData="M2,24 A22,22 0 1,0 46,24 A22,22 0 1,0 2,24 Z" />
    <group
        android:scaleX="0.625"
        android:scaleY="0.625"
        android:translateX="9"
        android:translateY="9">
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
