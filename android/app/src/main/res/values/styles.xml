<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/navy</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/navy</item>
    </style>

</resources>
