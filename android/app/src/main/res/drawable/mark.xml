<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="72" android:viewportHeight="72">
    <group android:translateX="12" android:translateY="12">
        <path android:fillColor="#FFFFFF" android:pathData="M13.5 21h17a1.5 1.5 0 0 1 1.5 1.5V31a7 7 0 0 1-7 7h-6a7 7 0 0 1-7-7v-8.5a1.5 1.5 0 0 1 1.5-1.5z" />
        <path android:strokeColor="#FFFFFF" android:strokeWidth="2.4" android:strokeLineCap="round"
            android:pathData="M32 24.5h1.5a4 4 0 0 1 0 8H31M19 10c-2.6 2.6 2 4.2-.6 7M25.6 10c-2.6 2.6 2 4.2-.6 7" />
    </group>
</vector>
