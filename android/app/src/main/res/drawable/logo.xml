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
            android:pathData="@string/logo_path" />
    </group>
</vector>
