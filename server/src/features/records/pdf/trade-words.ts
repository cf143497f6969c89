const PARTS = `
  adapter adhesive aftermarket analog antenna assembly audio back backlight band base battery
  bezel board bottom bracket button cable camera capacitor case cell charger charging chassis chip
  circuit coil component connector controller cooler cooling cover crown digitiser digitizer disc
  disk display dock drive earpiece fan film flex frame front fuse gasket glass graphics hall
  haptic headphone heat heatsink hinge home housing hub inner jack joystick key keyboard keycap
  kit laser left lens lid liquid logic loudspeaker main mainboard memory metal microphone module
  motherboard motor outer pack pad palmrest panel part paste port power processor protector rail
  reader rear ribbon right screen screw seal sensor shell slot socket speaker stick storage strap
  supply switch thermal thumbstick top touch touchpad touchscreen trackpad tray trigger unit
  volume webcam`;

const WORK = `
  added adjusted aligned applied backed backup bench calibrated calibration changed check checked
  clean cleaned cleaning cleared cloned confirmed corrosion cracked damage data diagnosed
  diagnosis diagnostic dried dust fault faulty fit fitted fitting fix fixed found inspected
  inspection install installation installed labor labour microsoldering migrated migration opened
  ran reassembled rebuilt recalibrated recovered recovery reflowed reinstall reinstalled removal
  removed renewed repair repaired replace replaced replacement resealed reseated reset resoldered
  restore restored rework service serviced setup soldered soldering swap swapped swollen test
  tested testing tightened traced transfer transferred treated treatment ultrasonic update updated
  upgrade upgraded verified water work working worn`;

const TECHNOLOGY = `
  ac amoled android bios bluetooth chromeos cpu dc ddr3 ddr4 ddr5 face firmware gb gps gpu hd hdd
  hdmi ic id ios ipados ips lcd led lightning linux m1 m2 m3 m4 macos magsafe nand nfc nvme oem
  oled os pc psu ram retina sata sd sim smc software ssd taptic tb thunderbolt tone true usb wi fi
  wifi windows`;

const PRODUCTS = `
  acer air amd apple asus book con crucial dell galaxy google hp huawei imac intel ipad iphone
  laptop lenovo lg mac macbook max microsoft mini motorola nintendo nokia note nvidia oneplus
  phone pixel playstation plus pro ps4 ps5 samsung sony surface tablet thinkpad ultra watch xbox
  xiaomi`;

const PLAIN = `
  a after all also an and both c could everything for full fully genuine i it its new no not
  nothing now old one only original refurbished the then there this two used we with`;

const WORDS = new Set([PARTS, WORK, TECHNOLOGY, PRODUCTS, PLAIN].join(' ').trim().split(/\s+/));

/** Whether a folded word, or its singular, is one that repair notes use in their own right. */
export const isTradeWord = (word: string): boolean =>
  WORDS.has(word) || WORDS.has(word.replace(/s$/, ''));
