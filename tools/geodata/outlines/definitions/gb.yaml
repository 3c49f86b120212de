gb-london-lez:
  basis: Border of Greater London
  accuracy_m: 3600
  areas: { dataset: london_boroughs, names: [Greater London] }
  # Leaves out the part of Havering beyond the M25.
  within: 51.75 -0.55, 51.75 0.20, 51.635 0.235, 51.615 0.265, 51.570 0.285, 51.540 0.287, 51.515 0.270, 51.25 0.270, 51.25 -0.55
  excluded_roads:
    # The M4 west of junction 3.
    - half_width_m: 40
      line: 51.494 -0.505, 51.496 -0.475, 51.495 -0.450, 51.494 -0.425, 51.492 -0.408
    # The M1 north of the London Gateway services.
    - half_width_m: 40
      line: 51.642 -0.325, 51.634 -0.300, 51.633 -0.275, 51.629 -0.262
    # The M11.
    - half_width_m: 40
      line: 51.622 0.058, 51.606 0.048, 51.592 0.042
gb-bath:
  basis: The centre
  accuracy_m: 700
  rings:
    - 51.390 -2.365, 51.392 -2.353, 51.387 -2.345, 51.381 -2.349, 51.375 -2.352, 51.374 -2.362, 51.378 -2.371, 51.385 -2.377
gb-birmingham:
  basis: Inside the A4540 Middleway
  accuracy_m: 400
  rings:
    - 52.4935 -1.900, 52.4925 -1.888, 52.4870 -1.881, 52.4800 -1.877, 52.4730 -1.876, 52.4670 -1.880, 52.4650 -1.891, 52.4675 -1.903, 52.4725 -1.917, 52.4790 -1.924, 52.4860 -1.920, 52.4920 -1.912
gb-bradford:
  basis: Inside the outer ring road, and the Aire valley to Shipley
  accuracy_m: 2100
  rings:
    - 53.842 -1.795, 53.840 -1.768, 53.825 -1.755, 53.815 -1.738, 53.803 -1.722, 53.788 -1.720, 53.775 -1.735, 53.772 -1.758, 53.780 -1.780, 53.795 -1.790, 53.810 -1.785, 53.826 -1.788
gb-bristol:
  basis: The centre and the Cumberland Basin
  accuracy_m: 1100
  rings:
    - 51.463 -2.592, 51.461 -2.582, 51.454 -2.579, 51.447 -2.580, 51.444 -2.592, 51.444 -2.608, 51.440 -2.622, 51.447 -2.627, 51.454 -2.627, 51.451 -2.613, 51.457 -2.605
gb-portsmouth:
  basis: The south-west of Portsea Island
  accuracy_m: 2000
  rings:
    - 50.812 -1.089, 50.809 -1.081, 50.799 -1.080, 50.792 -1.083, 50.790 -1.094, 50.793 -1.103, 50.799 -1.101, 50.803 -1.092
gb-sheffield:
  basis: The inner ring road and the area inside it
  accuracy_m: 800
  rings:
    - 53.3895 -1.473, 53.3885 -1.463, 53.3840 -1.457, 53.3780 -1.461, 53.3725 -1.466, 53.3720 -1.475, 53.3760 -1.482, 53.3820 -1.483, 53.3870 -1.480
gb-tyneside:
  basis: The centre of Newcastle and the Tyne bridges
  accuracy_m: 900
  rings:
    - 54.984 -1.618, 54.982 -1.608, 54.975 -1.603, 54.969 -1.600, 54.963 -1.603, 54.961 -1.612, 54.966 -1.622, 54.972 -1.624, 54.978 -1.623
gb-oxford:
  basis: The central streets around Cornmarket
  accuracy_m: 300
  rings:
    - 51.7545 -1.2615, 51.7545 -1.2565, 51.7525 -1.2560, 51.7512 -1.2580, 51.7512 -1.2620, 51.7528 -1.2630
gb-aberdeen:
  basis: The centre
  accuracy_m: 700
  rings:
    - 57.151 -2.104, 57.151 -2.094, 57.148 -2.088, 57.144 -2.092, 57.141 -2.099, 57.140 -2.108, 57.143 -2.117, 57.147 -2.112
gb-dundee:
  basis: Inside the inner ring road
  accuracy_m: 400
  rings:
    - 56.4645 -2.977, 56.4650 -2.969, 56.4630 -2.963, 56.4600 -2.965, 56.4570 -2.970, 56.4575 -2.976, 56.4610 -2.979
gb-edinburgh:
  basis: The centre between Queen Street and the Meadows
  accuracy_m: 600
  rings:
    - 55.9525 -3.211, 55.9560 -3.192, 55.9570 -3.184, 55.9540 -3.173, 55.9490 -3.177, 55.9430 -3.178, 55.9395 -3.183, 55.9410 -3.197, 55.9435 -3.204, 55.9460 -3.213, 55.9490 -3.217
gb-glasgow:
  basis: Between the M8, the Clyde and High Street
  accuracy_m: 500
  rings:
    - 55.8690 -4.268, 55.8695 -4.256, 55.8680 -4.244, 55.8650 -4.237, 55.8600 -4.240, 55.8565 -4.244, 55.8525 -4.247, 55.8555 -4.257, 55.8565 -4.269, 55.8630 -4.271
