be-brussels:
  basis: Border of the Brussels-Capital Region
  accuracy_m: 1700
  areas: { dataset: regions, names: [Brussels-Capital] }
be-antwerp:
  basis: Inside the Singel and the Ring, with Linkeroever
  accuracy_m: 800
  rings:
    - 51.2400 4.4030, 51.2410 4.4180, 51.2350 4.4300, 51.2260 4.4400, 51.2160 4.4460, 51.2070 4.4400, 51.1990 4.4330, 51.1920 4.4220, 51.1920 4.4050, 51.1960 4.3900, 51.2020 4.3750, 51.2120 4.3650, 51.2200 4.3560, 51.2310 4.3620, 51.2350 4.3780, 51.2340 4.3950
be-ghent:
  basis: Inside the R40 ring road
  accuracy_m: 1000
  rings:
    - 51.0670 3.7290, 51.0635 3.7375, 51.0560 3.7390, 51.0490 3.7400, 51.0435 3.7420, 51.0385 3.7360, 51.0385 3.7270, 51.0410 3.7190, 51.0460 3.7110, 51.0520 3.7030, 51.0580 3.7020, 51.0630 3.7090, 51.0660 3.7190
