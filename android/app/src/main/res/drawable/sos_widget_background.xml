<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="#66FFFFFF">
    <item>
        <shape>
            <corners android:radius="24dp" />
            <gradient
                android:angle="270"
                android:endColor="@color/sos_gradient_end"
                android:startColor="@color/sos_gradient_start" />
        </shape>
    </item>
</ripple>
