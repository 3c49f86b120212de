at-a12:
  basis: The A12 from Langkampfen to Zirl
  accuracy_m: 2000
  roads:
    - half_width_m: 500
      line: 47.5620 12.1350, 47.5400 12.1120, 47.5170 12.0830, 47.4980 12.0650, 47.4850 12.0300, 47.4770 11.9880, 47.4630 11.9450, 47.4480 11.9050, 47.4370 11.8720, 47.4170 11.8370, 47.4010 11.8020, 47.3840 11.7770, 47.3680 11.7380, 47.3550 11.7030, 47.3370 11.6830, 47.3200 11.6580, 47.3060 11.6250, 47.2970 11.5900, 47.2870 11.5560, 47.2760 11.5200, 47.2690 11.4830, 47.2640 11.4450, 47.2560 11.4200, 47.2520 11.3950, 47.2550 11.3650, 47.2620 11.3250, 47.2640 11.2850, 47.2660 11.2500, 47.2690 11.2250
at-a1:
  basis: The A1 from Enns-Steyr to the Haid junction
  accuracy_m: 2000
  roads:
    - half_width_m: 400
      line: 48.2020 14.4800, 48.2080 14.4450, 48.2150 14.4100, 48.2230 14.3780, 48.2270 14.3500, 48.2220 14.3200, 48.2160 14.2950, 48.2080 14.2700, 48.1950 14.2430
at-vienna:
  basis: Border of the state of Vienna
  accuracy_m: 1500
  areas: { dataset: regions, names: [Vienna] }
at-burgenland:
  basis: Border of the state of Burgenland
  accuracy_m: 2000
  areas: { dataset: regions, names: [Burgenland] }
at-lower-austria:
  basis: The districts of Lower Austria around Vienna, east to the border and south to Wiener Neustadt
  accuracy_m: 3000
  areas: { dataset: regions, names: [Lower Austria] }
  within: 48.45 15.85, 48.47 16.20, 48.50 16.55, 48.55 17.10, 47.95 17.30, 47.70 16.45, 47.74 16.15, 47.88 16.10, 48.02 16.08, 48.15 15.98, 48.27 15.80
at-styria:
  basis: Graz, the south-east of Styria and the Mur and Mürz valleys
  accuracy_m: 3000
  areas: { dataset: regions, names: [Styria] }
  within: 47.42 16.25, 46.55 16.25, 46.55 15.30, 46.80 15.17, 47.05 15.05, 47.14 15.20, 47.25 15.27, 47.37 15.28, 47.33 15.02, 47.22 14.88, 47.14 14.75, 47.15 14.60, 47.23 14.62, 47.29 14.85, 47.42 15.00, 47.45 15.22, 47.56 15.48, 47.63 15.68, 47.58 15.72, 47.48 15.50, 47.40 15.38, 47.24 15.42, 47.25 15.65, 47.34 15.88
