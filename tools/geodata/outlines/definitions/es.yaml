es-madrid-centro:
  basis: The Centro district
  accuracy_m: 400
  rings:
    - 40.4305 -3.7150, 40.4295 -3.7050, 40.4275 -3.6960, 40.4250 -3.6905, 40.4190 -3.6930, 40.4090 -3.6920, 40.4050 -3.7020, 40.4065 -3.7115, 40.4110 -3.7160, 40.4170 -3.7150, 40.4230 -3.7125, 40.4260 -3.7130
es-madrid-plaza-eliptica:
  basis: The streets around Plaza Elíptica
  accuracy_m: 700
  rings:
    - 40.391 -3.720, 40.390 -3.712, 40.385 -3.711, 40.381 -3.716, 40.382 -3.724, 40.387 -3.725
es-barcelona:
  basis: Inside the Ronda de Dalt and the Ronda Litoral
  accuracy_m: 2300
  rings:
    - 41.450 2.185, 41.448 2.203, 41.432 2.218, 41.428 2.235, 41.416 2.232, 41.400 2.212, 41.385 2.197, 41.374 2.184, 41.358 2.170, 41.348 2.150, 41.340 2.125, 41.343 2.103, 41.348 2.080, 41.362 2.072, 41.378 2.085, 41.390 2.105, 41.405 2.120, 41.418 2.138, 41.435 2.147, 41.443 2.165
es-a-coruna:
  basis: Ciudad Vieja and the Marina
  accuracy_m: 1100
  rings:
    - 43.373 -8.397, 43.372 -8.390, 43.368 -8.389, 43.368 -8.397, 43.365 -8.405, 43.367 -8.410, 43.371 -8.405
es-alcala-de-henares:
  basis: The historic centre
  accuracy_m: 500
  rings:
    - 40.486 -3.371, 40.486 -3.362, 40.482 -3.358, 40.478 -3.363, 40.477 -3.371, 40.481 -3.376
es-alicante:
  basis: The centre
  accuracy_m: 1800
  rings:
    - 38.357 -0.495, 38.357 -0.480, 38.350 -0.473, 38.343 -0.480, 38.338 -0.490, 38.341 -0.501, 38.350 -0.503
es-badalona:
  basis: The centre
  accuracy_m: 2000
  rings:
    - 41.459 2.243, 41.457 2.256, 41.449 2.254, 41.440 2.244, 41.440 2.232, 41.450 2.231
es-benidorm:
  basis: The centre and the seafront
  accuracy_m: 1100
  rings:
    - 38.541 -0.135, 38.541 -0.122, 38.538 -0.110, 38.534 -0.110, 38.536 -0.124, 38.533 -0.131, 38.537 -0.141
es-bilbao:
  basis: Abando and Indautxu
  accuracy_m: 500
  rings:
    - 43.269 -2.937, 43.266 -2.928, 43.261 -2.925, 43.257 -2.930, 43.257 -2.940, 43.259 -2.948, 43.265 -2.948
es-burgos:
  basis: The centre
  accuracy_m: 600
  rings:
    - 42.346 -3.701, 42.345 -3.694, 42.341 -3.694, 42.338 -3.701, 42.338 -3.709, 42.342 -3.707
es-castellon:
  basis: The centre
  accuracy_m: 500
  rings:
    - 39.991 -0.041, 39.990 -0.033, 39.986 -0.031, 39.982 -0.035, 39.982 -0.042, 39.987 -0.044
es-el-prat:
  basis: The town
  accuracy_m: 600
  rings:
    - 41.335 2.088, 41.333 2.101, 41.324 2.105, 41.315 2.098, 41.314 2.086, 41.321 2.078, 41.329 2.079
es-fuenlabrada:
  basis: The centre
  accuracy_m: 600
  rings:
    - 40.289 -3.798, 40.288 -3.790, 40.284 -3.787, 40.280 -3.792, 40.281 -3.800, 40.285 -3.802
es-getafe:
  basis: The centre
  accuracy_m: 600
  rings:
    - 40.317 -3.733, 40.315 -3.723, 40.307 -3.721, 40.299 -3.727, 40.300 -3.738, 40.309 -3.739
es-girona:
  basis: The centre and the Eixample
  accuracy_m: 1000
  rings:
    - 41.990 2.822, 41.988 2.830, 41.979 2.829, 41.970 2.825, 41.969 2.813, 41.977 2.811, 41.984 2.815
es-granada:
  basis: The built-up city
  accuracy_m: 2000
  rings:
    - 37.212 -3.620, 37.208 -3.598, 37.190 -3.585, 37.175 -3.578, 37.160 -3.575, 37.148 -3.590, 37.150 -3.608, 37.168 -3.613, 37.183 -3.622, 37.198 -3.635
es-granollers:
  basis: The centre
  accuracy_m: 800
  rings:
    - 41.616 2.286, 41.615 2.293, 41.607 2.294, 41.599 2.290, 41.599 2.283, 41.608 2.283
es-lleida:
  basis: The centre
  accuracy_m: 500
  rings:
    - 41.622 0.624, 41.620 0.632, 41.615 0.630, 41.610 0.623, 41.613 0.617, 41.618 0.618
es-mataro:
  basis: The centre
  accuracy_m: 900
  rings:
    - 41.545 2.440, 41.544 2.449, 41.539 2.453, 41.534 2.446, 41.534 2.438, 41.540 2.435
es-oviedo:
  basis: The centre
  accuracy_m: 700
  rings:
    - 43.369 -5.853, 43.368 -5.842, 43.362 -5.838, 43.356 -5.843, 43.356 -5.855, 43.362 -5.860
es-palma:
  basis: Inside the Avingudes
  accuracy_m: 400
  rings:
    - 39.578 2.646, 39.578 2.652, 39.574 2.657, 39.569 2.658, 39.565 2.656, 39.567 2.647, 39.569 2.641, 39.574 2.642
es-pamplona:
  basis: The old town
  accuracy_m: 1100
  rings:
    - 42.821 -1.648, 42.821 -1.641, 42.817 -1.638, 42.813 -1.641, 42.813 -1.647, 42.817 -1.651
es-pontevedra:
  basis: The town, Monte Porreiro and Estribela
  accuracy_m: 1600
  rings:
    - 42.437 -8.647, 42.437 -8.635, 42.429 -8.627, 42.419 -8.635, 42.421 -8.652, 42.430 -8.655
    - 42.449 -8.624, 42.447 -8.616, 42.440 -8.619, 42.441 -8.628
    - 42.401 -8.688, 42.398 -8.684, 42.394 -8.691, 42.398 -8.695
es-reus:
  basis: The centre
  accuracy_m: 700
  rings:
    - 41.163 1.103, 41.161 1.115, 41.154 1.119, 41.148 1.112, 41.148 1.101, 41.155 1.096
es-sabadell:
  basis: The centre
  accuracy_m: 600
  rings:
    - 41.555 2.104, 41.553 2.113, 41.546 2.117, 41.540 2.114, 41.540 2.105, 41.548 2.101
es-salamanca:
  basis: The centre
  accuracy_m: 600
  rings:
    - 40.971 -5.667, 40.970 -5.659, 40.964 -5.657, 40.958 -5.662, 40.958 -5.670, 40.965 -5.672
es-san-sebastian:
  basis: The centre
  accuracy_m: 800
  rings:
    - 43.326 -1.987, 43.325 -1.981, 43.318 -1.977, 43.312 -1.977, 43.312 -1.984, 43.316 -1.989, 43.321 -1.987
es-sant-cugat:
  basis: The town
  accuracy_m: 800
  rings:
    - 41.483 2.075, 41.481 2.094, 41.472 2.098, 41.463 2.090, 41.463 2.074, 41.472 2.066
es-santander:
  basis: The centre
  accuracy_m: 500
  rings:
    - 43.465 -3.810, 43.465 -3.796, 43.462 -3.795, 43.461 -3.803, 43.460 -3.811
es-seville:
  basis: Isla de la Cartuja
  accuracy_m: 800
  rings:
    - 37.415 -6.007, 37.413 -5.998, 37.405 -5.998, 37.398 -6.004, 37.393 -6.009, 37.397 -6.013, 37.407 -6.012
es-tarragona:
  basis: The centre
  accuracy_m: 500
  rings:
    - 41.123 1.248, 41.121 1.260, 41.115 1.260, 41.110 1.251, 41.111 1.241, 41.118 1.239
es-terrassa:
  basis: The centre
  accuracy_m: 800
  rings:
    - 41.571 2.006, 41.570 2.018, 41.562 2.022, 41.555 2.017, 41.555 2.006, 41.563 2.002
es-valladolid:
  basis: The centre
  accuracy_m: 700
  rings:
    - 41.658 -4.730, 41.657 -4.721, 41.651 -4.718, 41.645 -4.723, 41.644 -4.731, 41.651 -4.734
es-vitoria:
  basis: The centre
  accuracy_m: 400
  rings:
    - 42.853 -2.674, 42.851 -2.668, 42.846 -2.666, 42.842 -2.670, 42.843 -2.678, 42.848 -2.678
es-zaragoza:
  basis: The old town
  accuracy_m: 600
  rings:
    - 41.659 -0.884, 41.656 -0.876, 41.653 -0.871, 41.649 -0.875, 41.650 -0.882, 41.654 -0.887
es-madrid:
  basis: Municipal border of Madrid
  accuracy_m: 1000
  areas: { dataset: spanish_municipalities, names: [Madrid] }
es-viladecans:
  basis: The town
  accuracy_m: 1300
  rings:
    - 41.326 2.012, 41.325 2.027, 41.317 2.033, 41.309 2.026, 41.308 2.013, 41.316 2.007
es-gava:
  basis: The town
  accuracy_m: 1000
  rings:
    - 41.312 1.997, 41.311 2.008, 41.304 2.012, 41.298 2.005, 41.298 1.995, 41.305 1.991
es-sant-boi:
  basis: The town
  accuracy_m: 900
  rings:
    - 41.355 2.030, 41.351 2.043, 41.342 2.048, 41.333 2.043, 41.333 2.030, 41.344 2.023
es-sant-joan-despi:
  basis: The town
  accuracy_m: 1000
  rings:
    - 41.375 2.055, 41.374 2.070, 41.367 2.074, 41.359 2.065, 41.361 2.053, 41.368 2.050
es-cerdanyola:
  basis: The town and Bellaterra
  accuracy_m: 1300
  rings:
    - 41.499 2.135, 41.497 2.148, 41.489 2.152, 41.482 2.144, 41.483 2.131, 41.491 2.126
    - 41.512 2.082, 41.511 2.097, 41.502 2.098, 41.493 2.091, 41.495 2.080, 41.503 2.075
es-castelldefels:
  basis: The town
  accuracy_m: 900
  rings:
    - 41.292 1.975, 41.290 1.987, 41.281 1.989, 41.275 1.980, 41.276 1.968, 41.284 1.966
es-rubi:
  basis: The centre
  accuracy_m: 700
  rings:
    - 41.499 2.030, 41.498 2.038, 41.491 2.041, 41.485 2.036, 41.486 2.028, 41.493 2.026
es-cartagena:
  basis: The old town and the Ensanche
  accuracy_m: 800
  rings:
    - 37.613 -0.992, 37.612 -0.980, 37.604 -0.976, 37.598 -0.979, 37.598 -0.987, 37.604 -0.993
es-torremolinos:
  basis: The centre
  accuracy_m: 700
  rings:
    - 36.627 -4.501, 36.626 -4.496, 36.622 -4.495, 36.619 -4.499, 36.620 -4.504, 36.624 -4.505
es-avila:
  basis: The walled town and its surroundings
  accuracy_m: 400
  rings:
    - 40.660 -4.707, 40.660 -4.696, 40.656 -4.692, 40.653 -4.696, 40.654 -4.704, 40.657 -4.708
es-dos-hermanas:
  basis: The centre
  accuracy_m: 3300
  rings:
    - 37.288 -5.925, 37.287 -5.918, 37.283 -5.917, 37.280 -5.921, 37.281 -5.927, 37.285 -5.928
es-motril:
  basis: The centre
  accuracy_m: 500
  rings:
    - 36.749 -3.522, 36.749 -3.515, 36.745 -3.513, 36.742 -3.517, 36.743 -3.523
es-leon:
  basis: The old town and the centre
  accuracy_m: 700
  rings:
    - 42.603 -5.573, 42.602 -5.565, 42.597 -5.563, 42.593 -5.568, 42.594 -5.575, 42.599 -5.578
es-ourense:
  basis: The centre
  accuracy_m: 600
  rings:
    - 42.345 -7.867, 42.344 -7.860, 42.337 -7.859, 42.332 -7.863, 42.334 -7.868, 42.340 -7.870
es-ponferrada:
  basis: The centre
  accuracy_m: 700
  rings:
    - 42.552 -6.601, 42.551 -6.591, 42.545 -6.587, 42.541 -6.592, 42.543 -6.602, 42.548 -6.605
es-torrelavega:
  basis: The centre
  accuracy_m: 700
  rings:
    - 43.355 -4.052, 43.354 -4.045, 43.349 -4.043, 43.346 -4.048, 43.348 -4.055, 43.352 -4.056
es-barbera:
  basis: The town
  accuracy_m: 2500
  rings:
    - 41.524 2.115, 41.524 2.132, 41.513 2.138, 41.506 2.128, 41.511 2.114
