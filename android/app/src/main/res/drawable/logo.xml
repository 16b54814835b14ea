<!-- The dots are holes, so that the logo also works as a one-colour themed icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group android:translateX="24" android:translateY="25">
        <path
            android:fillColor="#BCDC64"
            android:fillType="evenOdd"
            android:pathData="M24,46 C14,36 6,29 6,20 a18,18 0 0,1 36,0 c0,9 -8,16 -18,26 z M21.1,20 a2.9,2.9 0 1,0 5.8,0 a2.9,2.9 0 1,0 -5.8,0 z M21.1,10.5 a2.9,2.9 0 1,0 5.8,0 a2.9,2.9 0 1,0 -5.8,0 z M30.1,17 a2.9,2.9 0 1,0 5.8,0 a2.9,2.9 0 1,0 -5.8,0 z M26.7,27.7 a2.9,2.9 0 1,0 5.8,0 a2.9,2.9 0 1,0 -5.8,0 z M15.5,27.7 a2.9,2.9 0 1,0 5.8,0 a2.9,2.9 0 1,0 -5.8,0 z M12.1,17 a2.9,2.9 0 1,0 5.8,0 a2.9,2.9 0 1,0 -5.8,0 z" />
    </group>
</vector>
