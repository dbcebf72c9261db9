<!-- assets/logo.svg, in white for the status bar. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="0.375"
        android:scaleY="0.375"
        android:translateX="0.0"
        android:translateY="0.0">
        <path
            android:pathData="M23,14 L41,32 L23,50 L5,32 Z"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="6" />
        <path
            android:pathData="M41,14 L59,32 L41,50 L23,32 Z"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="6" />
        <path
            android:pathData="M27,18 L37,28"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="6" />
    </group>
</vector>
