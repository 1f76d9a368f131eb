<!-- The mark of assets/logo.svg. The chevrons are cut out, so it also serves as the monochrome layer. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group
        android:translateX="16"
        android:translateY="15">
        <path
            android:fillColor="#0C2743"
            android:fillType="evenOdd"
            android:pathData="M18,52 V27 a14,14 0 0 1 28,0 v25 z M23.586,31.586 l7,-7 a2,2 0 0 1 2.828,0 l7,7 a2,2 0 0 1 -2.828,2.828 l-5.586,-5.586 l-5.586,5.586 a2,2 0 0 1 -2.828,-2.828 z M23.586,41.586 l7,-7 a2,2 0 0 1 2.828,0 l7,7 a2,2 0 0 1 -2.828,2.828 l-5.586,-5.586 l-5.586,5.586 a2,2 0 0 1 -2.828,-2.828 z" />
    </group>
</vector>
