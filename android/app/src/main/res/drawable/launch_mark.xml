<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.875"
        android:scaleY="0.875"
        android:translateX="33"
        android:translateY="33">
        <path
            android:pathData="M24,4 A20,20 0 1,1 4.4,20"
            android:strokeColor="@color/primary"
            android:strokeLineCap="round"
            android:strokeWidth="5" />
        <path
            android:fillColor="@color/sos_gradient_start"
            android:pathData="M14,24 A10,10 0 1,0 34,24 A10,10 0 1,0 14,24 Z" />
    </group>
</vector>
