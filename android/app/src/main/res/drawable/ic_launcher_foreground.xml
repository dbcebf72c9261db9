<!-- assets/logo.svg, inside an adaptive icon's safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.9"
        android:scaleY="0.9"
        android:translateX="25.2"
        android:translateY="25.2">
        <path
            android:pathData="M23,14 L41,32 L23,50 L5,32 Z"
            android:strokeColor="#CF4408"
            android:strokeLineJoin="round"
            android:strokeWidth="6" />
        <path
            android:pathData="M41,14 L59,32 L41,50 L23,32 Z"
            android:strokeColor="#0F766E"
            android:strokeLineJoin="round"
            android:strokeWidth="6" />
        <path
            android:pathData="M27,18 L37,28"
            android:strokeColor="#CF4408"
            android:strokeLineJoin="round"
            android:strokeWidth="6" />
    </group>
</vector>
