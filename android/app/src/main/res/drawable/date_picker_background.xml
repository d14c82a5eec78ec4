<inset xmlns:android="http://schemas.android.com/apk/res/android" android:inset="16dp">
    <shape android:shape="rectangle">
        <corners android:radius="16dp" />
        <solid android:color="@color/slowleaf_surface" />
    </shape>
</inset>
