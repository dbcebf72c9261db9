<!-- assets/logo.svg, in the colours of the light or dark theme. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group
        android:scaleX="2"
        android:scaleY="2"
        android:translateX="80.0"
        android:translateY="80.0">
        <path
            android:pathData="M23,14 L41,32 L23,50 L5,32 Z"
            android:strokeColor="@color/app_primary"
            android:strokeLineJoin="round"
            android:strokeWidth="6" />
        <path
            android:pathData="M41,14 L59,32 L41,50 L23,32 Z"
            android:strokeColor="@color/app_secondary"
            android:strokeLineJoin="round"
            android:strokeWidth="6" />
        <path
            android:pathData="M27,18 L37,28"
            android:strokeColor="@color/app_primary"
            android:strokeLineJoin="round"
            android:strokeWidth="6" />
    </group>
</vector>
