de-berlin:
  basis: Inside the S-Bahn ring
  accuracy_m: 700
  rings:
    - 52.5010 13.2830, 52.5080 13.2845, 52.5180 13.2845, 52.5260 13.2870, 52.5305 13.3000, 52.5320 13.3150, 52.5345 13.3295, 52.5362 13.3440, 52.5390 13.3560, 52.5428 13.3665, 52.5487 13.3880, 52.5500 13.3990, 52.5493 13.4140, 52.5448 13.4270, 52.5402 13.4390, 52.5290 13.4550, 52.5238 13.4650, 52.5140 13.4750, 52.5030 13.4690, 52.4937 13.4615, 52.4830 13.4600, 52.4730 13.4555, 52.4693 13.4420, 52.4675 13.4315, 52.4655 13.4150, 52.4675 13.4000, 52.4705 13.3850, 52.4755 13.3655, 52.4793 13.3520, 52.4782 13.3420, 52.4777 13.3290, 52.4800 13.3120, 52.4885 13.3005, 52.4962 13.2905
de-munich:
  basis: The Mittlerer Ring and the area inside it
  accuracy_m: 1000
  rings:
    - 48.1720 11.5365, 48.1765 11.5440, 48.1755 11.5570, 48.1778 11.5730, 48.1768 11.5880, 48.1730 11.5950, 48.1640 11.5970, 48.1580 11.6060, 48.1525 11.6140, 48.1440 11.6145, 48.1370 11.6170, 48.1290 11.6180, 48.1200 11.6170, 48.1140 11.6130, 48.1070 11.6010, 48.1040 11.5880, 48.1040 11.5790, 48.1095 11.5750, 48.1125 11.5680, 48.1120 11.5560, 48.1115 11.5400, 48.1095 11.5290, 48.1105 11.5175, 48.1200 11.5180, 48.1270 11.5205, 48.1335 11.5300, 48.1420 11.5345, 48.1520 11.5370, 48.1630 11.5365
de-stuttgart:
  basis: Municipal border of Stuttgart
  accuracy_m: 1100
  areas: { dataset: german_municipalities, names: [Stuttgart] }
de-cologne:
  basis: Inside the Militärring, with Weiden, Niehl and the right bank from Stammheim to Rath
  accuracy_m: 2500
  rings:
    - 50.985 6.895, 50.997 6.925, 50.997 6.960, 50.980 6.980, 50.995 6.990, 51.002 7.030, 50.992 7.055, 50.985 7.085, 50.968 7.088, 50.945 7.090, 50.920 7.095, 50.910 7.075, 50.922 7.040, 50.915 7.015, 50.902 6.993, 50.893 6.975, 50.895 6.945, 50.905 6.912, 50.920 6.885, 50.925 6.850, 50.928 6.818, 50.950 6.820, 50.950 6.860, 50.968 6.875
  excluded_roads:
    # The A3.
    - half_width_m: 40
      line: 51.005 7.012, 50.985 7.020, 50.968 7.027, 50.950 7.033, 50.935 7.044, 50.915 7.062
    # The Zoobrücke, the Innere Kanalstraße and the A57.
    - half_width_m: 40
      line: 50.950 7.033, 50.947 7.005, 50.953 6.977, 50.958 6.957, 50.954 6.933, 50.970 6.915, 50.987 6.890
de-aachen:
  basis: Inside the outer ring road
  accuracy_m: 1400
  rings:
    - 50.795 6.075, 50.793 6.095, 50.790 6.115, 50.781 6.125, 50.770 6.127, 50.760 6.120, 50.754 6.105, 50.753 6.088, 50.757 6.070, 50.763 6.056, 50.772 6.048, 50.782 6.050, 50.790 6.060
de-augsburg:
  basis: The inner city between the Wertach and the Lech
  accuracy_m: 900
  rings:
    - 48.383 10.888, 48.381 10.900, 48.376 10.910, 48.367 10.913, 48.359 10.910, 48.353 10.902, 48.353 10.890, 48.359 10.882, 48.367 10.877, 48.376 10.879
de-bonn:
  basis: The centre, Nordstadt, Südstadt and Beuel
  accuracy_m: 1900
  rings:
    - 50.753 7.080, 50.753 7.100, 50.748 7.115, 50.742 7.128, 50.733 7.127, 50.725 7.117, 50.717 7.118, 50.714 7.105, 50.719 7.090, 50.724 7.075, 50.734 7.068, 50.745 7.070
de-bremen:
  basis: Altstadt, Neustadt and the eastern suburbs
  accuracy_m: 900
  rings:
    - 53.084 8.795, 53.084 8.810, 53.090 8.823, 53.086 8.838, 53.078 8.843, 53.070 8.843, 53.067 8.828, 53.069 8.815, 53.062 8.806, 53.063 8.792, 53.070 8.783, 53.077 8.786
de-darmstadt-huegelstrasse:
  basis: Hügelstraße east of the Citytunnel
  accuracy_m: 500
  roads:
    - half_width_m: 40
      line: 49.8693 8.6480, 49.8695 8.6520, 49.8697 8.6565
de-darmstadt-heinrichstrasse:
  basis: Heinrichstraße between Heidelberger Straße and Karlstraße
  accuracy_m: 500
  roads:
    - half_width_m: 40
      line: 49.8655 8.6465, 49.8658 8.6515, 49.8661 8.6568
de-dinslaken:
  basis: The inner town
  accuracy_m: 1500
  rings:
    - 51.575 6.728, 51.575 6.745, 51.571 6.760, 51.562 6.765, 51.553 6.758, 51.551 6.742, 51.555 6.726, 51.565 6.719
de-duesseldorf:
  basis: Between the A44 and the A46, with the left bank, Gerresheim, Eller and Wersten
  accuracy_m: 1700
  rings:
    - 51.268 6.735, 51.272 6.765, 51.277 6.795, 51.280 6.825, 51.266 6.835, 51.248 6.832, 51.240 6.850, 51.238 6.868, 51.220 6.875, 51.203 6.868, 51.195 6.845, 51.180 6.828, 51.182 6.805, 51.195 6.790, 51.196 6.765, 51.210 6.750, 51.222 6.758, 51.228 6.725, 51.225 6.695, 51.238 6.692, 51.247 6.725, 51.244 6.750, 51.255 6.745
de-eschweiler:
  basis: The town centre
  accuracy_m: 1000
  rings:
    - 50.825 6.256, 50.825 6.272, 50.822 6.285, 50.815 6.286, 50.810 6.277, 50.810 6.262, 50.815 6.252
de-frankfurt:
  basis: Inside the A5, A3 and A661 motorways
  accuracy_m: 1800
  rings:
    - 50.187 8.650, 50.178 8.670, 50.165 8.690, 50.152 8.700, 50.140 8.717, 50.127 8.730, 50.113 8.738, 50.095 8.738, 50.078 8.738, 50.062 8.730, 50.066 8.695, 50.063 8.660, 50.057 8.630, 50.054 8.603, 50.075 8.613, 50.092 8.618, 50.107 8.607, 50.122 8.592, 50.140 8.590, 50.160 8.600, 50.178 8.622
de-hagen:
  basis: The inner city
  accuracy_m: 1200
  rings:
    - 51.382 7.455, 51.379 7.472, 51.370 7.485, 51.360 7.492, 51.349 7.490, 51.345 7.478, 51.349 7.463, 51.350 7.446, 51.360 7.448, 51.371 7.452
de-halle:
  basis: The inner city east of the Saale
  accuracy_m: 1900
  rings:
    - 51.503 11.960, 51.502 11.976, 51.495 11.985, 51.484 11.986, 51.474 11.986, 51.465 11.982, 51.463 11.968, 51.471 11.958, 51.482 11.958, 51.493 11.954
de-krefeld:
  basis: The inner city
  accuracy_m: 1600
  rings:
    - 51.353 6.548, 51.352 6.572, 51.347 6.595, 51.338 6.605, 51.326 6.597, 51.318 6.580, 51.317 6.558, 51.323 6.541, 51.338 6.537
de-langenfeld:
  basis: The town centre
  accuracy_m: 2700
  rings:
    - 51.115 6.941, 51.115 6.953, 51.110 6.959, 51.102 6.957, 51.099 6.948, 51.102 6.939, 51.109 6.937
de-limburg:
  basis: The core town
  accuracy_m: 1100
  rings:
    - 50.396 8.052, 50.394 8.068, 50.388 8.080, 50.379 8.084, 50.371 8.076, 50.369 8.060, 50.376 8.047, 50.387 8.043
de-magdeburg:
  basis: The inner city west of the Elbe
  accuracy_m: 1500
  rings:
    - 52.146 11.625, 52.144 11.648, 52.134 11.648, 52.124 11.637, 52.115 11.634, 52.113 11.620, 52.120 11.607, 52.131 11.600, 52.140 11.608
de-marburg:
  basis: The core town on both sides of the B3
  accuracy_m: 1900
  rings:
    - 50.835 8.765, 50.833 8.782, 50.820 8.790, 50.805 8.790, 50.790 8.788, 50.778 8.778, 50.778 8.760, 50.790 8.753, 50.801 8.745, 50.815 8.745, 50.824 8.753
de-moenchengladbach:
  basis: The centres of Gladbach and Rheydt
  accuracy_m: 2100
  rings:
    - 51.210 6.425, 51.209 6.450, 51.198 6.465, 51.183 6.467, 51.169 6.467, 51.157 6.460, 51.153 6.442, 51.162 6.426, 51.178 6.418, 51.195 6.412
de-muenster:
  basis: The old town
  accuracy_m: 600
  rings:
    - 51.968 7.622, 51.968 7.631, 51.964 7.637, 51.959 7.636, 51.955 7.630, 51.956 7.622, 51.960 7.618, 51.965 7.617
de-neuss:
  basis: The inner city
  accuracy_m: 1900
  rings:
    - 51.218 6.672, 51.216 6.688, 51.206 6.696, 51.198 6.704, 51.189 6.708, 51.183 6.698, 51.186 6.682, 51.196 6.673, 51.207 6.667
de-osnabrueck:
  basis: The inner city
  accuracy_m: 1700
  rings:
    - 52.295 8.030, 52.293 8.055, 52.287 8.078, 52.276 8.085, 52.265 8.072, 52.255 8.060, 52.255 8.040, 52.263 8.022, 52.275 8.013, 52.287 8.017
de-overath:
  basis: The town centre
  accuracy_m: 700
  rings:
    - 50.939 7.287, 50.937 7.295, 50.932 7.292, 50.928 7.285, 50.927 7.278, 50.931 7.276, 50.935 7.281
de-pforzheim:
  basis: The inner city
  accuracy_m: 1300
  rings:
    - 48.903 8.685, 48.904 8.705, 48.899 8.720, 48.890 8.720, 48.884 8.708, 48.881 8.695, 48.884 8.678, 48.893 8.672
de-regensburg:
  basis: The old town
  accuracy_m: 500
  rings:
    - 49.0225 12.085, 49.0220 12.095, 49.0205 12.106, 49.0165 12.106, 49.0140 12.100, 49.0140 12.092, 49.0170 12.086, 49.0200 12.083
de-remscheid:
  basis: The inner city
  accuracy_m: 1100
  rings:
    - 51.190 7.183, 51.189 7.198, 51.183 7.208, 51.175 7.207, 51.170 7.197, 51.171 7.183, 51.178 7.176, 51.185 7.176
de-siegen:
  basis: The inner city
  accuracy_m: 1100
  rings:
    - 50.893 8.022, 50.891 8.034, 50.881 8.036, 50.873 8.035, 50.866 8.026, 50.865 8.010, 50.873 8.008, 50.883 8.015
de-stuttgart-small-zone:
  basis: The central basin, Bad Cannstatt, Feuerbach and Zuffenhausen
  accuracy_m: 3000
  rings:
    - 48.850 9.165, 48.847 9.195, 48.830 9.200, 48.826 9.225, 48.815 9.255, 48.800 9.250, 48.785 9.235, 48.772 9.222, 48.760 9.205, 48.755 9.175, 48.742 9.140, 48.748 9.118, 48.768 9.105, 48.778 9.145, 48.792 9.148, 48.802 9.120, 48.820 9.125, 48.835 9.140
de-wiesbaden:
  basis: The built-up city between the Taunus and the Rhine
  accuracy_m: 3000
  rings:
    - 50.110 8.200, 50.115 8.240, 50.112 8.285, 50.095 8.320, 50.070 8.325, 50.050 8.310, 50.028 8.310, 50.003 8.315, 49.998 8.295, 50.015 8.270, 50.033 8.240, 50.040 8.200, 50.042 8.175, 50.065 8.165, 50.090 8.175
de-wuppertal:
  basis: The Wupper valley from Vohwinkel to Oberbarmen
  accuracy_m: 1900
  rings:
    - 51.242 7.060, 51.252 7.095, 51.268 7.115, 51.274 7.150, 51.283 7.185, 51.292 7.220, 51.288 7.250, 51.272 7.250, 51.260 7.222, 51.255 7.185, 51.243 7.160, 51.240 7.125, 51.230 7.095, 51.224 7.065
de-leipzig:
  basis: The built-up city inside the A14 and A38 motorways
  accuracy_m: 3000
  rings:
    - 51.398 12.300, 51.402 12.345, 51.397 12.395, 51.382 12.435, 51.362 12.470, 51.340 12.480, 51.315 12.470, 51.290 12.470, 51.280 12.430, 51.288 12.390, 51.285 12.350, 51.275 12.310, 51.295 12.275, 51.320 12.255, 51.345 12.270, 51.368 12.270, 51.385 12.270
de-ruhr:
  basis: The built-up parts of 13 municipalities from Duisburg to Dortmund
  accuracy_m: 6800
  areas:
    dataset: german_municipalities
    names:
      [
        Bochum,
        Bottrop,
        Castrop-Rauxel,
        Dortmund,
        Duisburg,
        Essen,
        Gelsenkirchen,
        Gladbeck,
        Herne,
        Herten,
        Mülheim an der Ruhr,
        Oberhausen,
        Recklinghausen,
      ]
  # Leaves out Kirchhellen, the southern Ruhr valley and the outer districts of Duisburg and Dortmund.
  within: 51.560 6.700, 51.555 6.790, 51.535 6.840, 51.535 6.890, 51.555 6.925, 51.610 6.930, 51.660 7.050, 51.660 7.300, 51.600 7.380, 51.560 7.410, 51.552 7.470, 51.545 7.540, 51.510 7.555, 51.482 7.520, 51.485 7.460, 51.490 7.400, 51.470 7.345, 51.440 7.290, 51.430 7.230, 51.430 7.160, 51.425 7.100, 51.410 7.050, 51.405 6.990, 51.410 6.930, 51.405 6.870, 51.410 6.815, 51.380 6.795, 51.355 6.750, 51.375 6.690, 51.420 6.680, 51.460 6.680, 51.510 6.710
de-hanover:
  basis: Inside the expressway ring
  accuracy_m: 1100
  rings:
    - 52.407 9.705, 52.406 9.740, 52.408 9.775, 52.395 9.795, 52.375 9.790, 52.358 9.795, 52.342 9.792, 52.340 9.765, 52.342 9.735, 52.345 9.715, 52.362 9.705, 52.378 9.695, 52.393 9.690
de-freiburg:
  basis: The core city
  accuracy_m: 2200
  rings:
    - 48.028 7.850, 48.022 7.868, 48.005 7.868, 47.993 7.862, 47.988 7.893, 47.979 7.890, 47.980 7.855, 47.974 7.828, 47.985 7.810, 48.000 7.803, 48.014 7.815, 48.018 7.835
de-mainz:
  basis: The core city
  accuracy_m: 1800
  rings:
    - 50.030 8.210, 50.023 8.245, 50.008 8.272, 49.992 8.292, 49.975 8.312, 49.965 8.285, 49.963 8.250, 49.970 8.220, 49.985 8.195, 50.005 8.188, 50.020 8.192
de-mannheim:
  basis: The inner city
  accuracy_m: 1000
  rings:
    - 49.503 8.460, 49.500 8.478, 49.491 8.485, 49.483 8.497, 49.473 8.492, 49.468 8.475, 49.475 8.463, 49.486 8.456, 49.495 8.452
de-darmstadt:
  basis: Darmstadt east of the A5
  accuracy_m: 2400
  areas: { dataset: german_municipalities, names: [Darmstadt] }
  within: 49.97 8.615, 49.97 8.78, 49.78 8.78, 49.78 8.620, 49.82 8.620, 49.86 8.600, 49.90 8.605
de-offenbach:
  basis: Municipal border of Offenbach am Main
  accuracy_m: 2400
  areas: { dataset: german_municipalities, names: [Offenbach am Main] }
de-ludwigsburg:
  basis: Municipal borders of Ludwigsburg and its neighbouring towns
  accuracy_m: 5600
  areas:
    dataset: german_municipalities
    names:
      [
        Ludwigsburg,
        Asperg,
        Bietigheim-Bissingen,
        Freiberg am Neckar,
        Ingersheim,
        Kornwestheim,
        Markgröningen,
        Möglingen,
        Pleidelsheim,
        Tamm,
      ]
  # Leaves out a forest exclave in the north-east.
  within: 49.02 8.95, 49.02 9.22, 48.92 9.32, 48.82 9.32, 48.82 8.95
