<!-- Status-bar icon. JavaScript refers to it by name, and Android draws only its alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="46"
    android:viewportHeight="46">
    <group
        android:translateX="-9"
        android:translateY="-9.5">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M18,52 V27 a14,14 0 0 1 28,0 v25 z M23.586,31.586 l7,-7 a2,2 0 0 1 2.828,0 l7,7 a2,2 0 0 1 -2.828,2.828 l-5.586,-5.586 l-5.586,5.586 a2,2 0 0 1 -2.828,-2.828 z M23.586,41.586 l7,-7 a2,2 0 0 1 2.828,0 l7,7 a2,2 0 0 1 -2.828,2.828 l-5.586,-5.586 l-5.586,5.586 a2,2 0 0 1 -2.828,-2.828 z" />
    </group>
</vector>
